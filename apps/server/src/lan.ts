import { createPrivateKey, KeyObject, type webcrypto, X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { hostname, networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { DAY } from '@ca/core/clock';
import { AsnConvert } from '@peculiar/asn1-schema';
import {
  GeneralName,
  GeneralSubtree,
  GeneralSubtrees,
  id_ce_nameConstraints,
  NameConstraints,
} from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';
import { randomCode } from './accounts/tokens';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const AUTHORITY_DAYS = 3650;
/** Apple's devices refuse a server certificate that is valid for more than 825 days. */
const SERVER_DAYS = 800;
/** A phone that has been off the network may have a slow clock. */
const BACKDATED_DAYS = 370;

const newKeys = () => crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
const pemOf = (key: CryptoKey) =>
  String(KeyObject.from(key as webcrypto.CryptoKey).export({ type: 'pkcs8', format: 'pem' }));

function validFor(days: number) {
  const start = Date.now() - BACKDATED_DAYS * DAY;
  return { notBefore: new Date(start), notAfter: new Date(start + days * DAY) };
}

/** Phones will trust this authority, so it must be unable to vouch for any site on the internet by name. */
function localNamesOnly(): x509.Extension {
  const subtrees = ['local', 'localhost'].map((dNSName) => new GeneralSubtree({ base: new GeneralName({ dNSName }) }));
  const constraints = new NameConstraints({ permittedSubtrees: new GeneralSubtrees(subtrees) });
  return new x509.Extension(id_ce_nameConstraints, true, AsnConvert.serialize(constraints));
}

/** The key and the certificate, in one PEM text. */
async function createAuthority(): Promise<string> {
  const keys = await newKeys();
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    name: `CN=CA Planner local authority ${randomCode(4)}`,
    keys,
    signingAlgorithm: ALGORITHM,
    ...validFor(AUTHORITY_DAYS),
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
      localNamesOnly(),
    ],
  });
  return pemOf(keys.privateKey) + certificate.toString('pem');
}

async function issue(authorityPem: string, addresses: string[]) {
  const authority = new x509.X509Certificate(new Uint8Array(new X509Certificate(authorityPem).raw));
  const secret = new Uint8Array(createPrivateKey(authorityPem).export({ type: 'pkcs8', format: 'der' }));
  const machine = hostname().split('.')[0] ?? '';
  const names = /^[a-z\d-]+$/i.test(machine) ? ['localhost', `${machine}.local`] : ['localhost'];
  const keys = await newKeys();
  const certificate = await x509.X509CertificateGenerator.create({
    subject: 'CN=CA Planner',
    issuer: authority.subject,
    publicKey: keys.publicKey,
    signingKey: await crypto.subtle.importKey('pkcs8', secret, ALGORITHM, false, ['sign']),
    signingAlgorithm: ALGORITHM,
    ...validFor(SERVER_DAYS),
    extensions: [
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      await x509.AuthorityKeyIdentifierExtension.create(authority.publicKey),
      new x509.SubjectAlternativeNameExtension([
        ...names.map((value) => ({ type: 'dns' as const, value })),
        ...['127.0.0.1', ...addresses].map((value) => ({ type: 'ip' as const, value })),
      ]),
    ],
  });
  return { cert: certificate.toString('pem'), key: pemOf(keys.privateKey) };
}

/** This machine's IPv4 addresses, other than loopback. */
export function lanAddresses(): string[] {
  const all = Object.values(networkInterfaces()).flatMap((found) => found ?? []);
  return all.filter(({ family, internal }) => family === 'IPv4' && !internal).map(({ address }) => address);
}

/** The authority is made once and kept. The server's certificate is new at each start, since addresses change. */
export async function lanCertificates(data: string, addresses: string[]) {
  const secretPath = join(data, 'lan-authority.key');
  if (!existsSync(secretPath)) {
    await mkdir(data, { recursive: true, mode: 0o700 });
    await writeFile(`${secretPath}.partial`, await createAuthority(), { mode: 0o600, flush: true });
    await rename(`${secretPath}.partial`, secretPath);
  }
  const authorityPem = await readFile(secretPath, 'utf8');
  const certificate = new X509Certificate(authorityPem);
  const authorityPath = join(data, 'ca.crt');
  await writeFile(authorityPath, certificate.toString());
  return {
    tls: { ...(await issue(authorityPem, addresses)), authority: certificate.toString() },
    authorityPath,
    fingerprint: certificate.fingerprint256,
  };
}
