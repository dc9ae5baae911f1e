// Converts a SmolLM2 checkpoint (the Llama architecture, bfloat16 safetensors) to an 8-bit GGUF file.
// llama.cpp's own converter would need Python and PyTorch.
import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';

const ALIGNMENT = 32;
const BLOCK = 32;
const [F32, Q8_0] = [0, 8];

const NAMES = {
  'model.embed_tokens': 'token_embd',
  'model.norm': 'output_norm',
  'model.layers': 'blk',
  input_layernorm: 'attn_norm',
  post_attention_layernorm: 'ffn_norm',
  'self_attn.q_proj': 'attn_q',
  'self_attn.k_proj': 'attn_k',
  'self_attn.v_proj': 'attn_v',
  'self_attn.o_proj': 'attn_output',
  'mlp.gate_proj': 'ffn_gate',
  'mlp.up_proj': 'ffn_up',
  'mlp.down_proj': 'ffn_down',
};

const bytesOf = (typed) => Buffer.from(typed.buffer);
const u32 = (n) => bytesOf(Uint32Array.of(n));
const u64 = (n) => bytesOf(BigUint64Array.of(BigInt(n)));
const string = (text) => Buffer.concat([u64(Buffer.byteLength(text)), Buffer.from(text)]);
const aligned = (size) => Math.ceil(size / ALIGNMENT) * ALIGNMENT;

/** Each value as its GGUF type and bytes. */
const value = {
  count: (n) => [u32(4), u32(n)],
  real: (n) => [u32(6), bytesOf(Float32Array.of(n))],
  flag: (on) => [u32(7), Buffer.of(Number(on))],
  text: (text) => [u32(8), string(text)],
  texts: (texts) => [u32(9), u32(8), u64(texts.length), Buffer.concat(texts.map(string))],
  integers: (list) => [u32(9), u32(5), u64(list.length), bytesOf(Int32Array.from(list))],
};

function metadata(config, { model, added_tokens }, { chat_template }) {
  const tokens = Object.keys(model.vocab).sort((a, b) => model.vocab[a] - model.vocab[b]);
  const control = new Set(added_tokens.map(({ id }) => id));
  return {
    'general.architecture': value.text('llama'),
    'llama.block_count': value.count(config.num_hidden_layers),
    'llama.context_length': value.count(config.max_position_embeddings),
    'llama.embedding_length': value.count(config.hidden_size),
    'llama.feed_forward_length': value.count(config.intermediate_size),
    'llama.attention.head_count': value.count(config.num_attention_heads),
    'llama.attention.head_count_kv': value.count(config.num_key_value_heads),
    'llama.attention.layer_norm_rms_epsilon': value.real(config.rms_norm_eps),
    'llama.rope.freq_base': value.real(config.rope_theta),
    'tokenizer.ggml.model': value.text('gpt2'),
    'tokenizer.ggml.pre': value.text('smollm'),
    'tokenizer.ggml.tokens': value.texts(tokens),
    'tokenizer.ggml.token_type': value.integers(tokens.map((_, id) => (control.has(id) ? 3 : 1))),
    'tokenizer.ggml.merges': value.texts(model.merges),
    'tokenizer.ggml.bos_token_id': value.count(config.bos_token_id),
    'tokenizer.ggml.eos_token_id': value.count(config.eos_token_id),
    'tokenizer.ggml.add_bos_token': value.flag(false),
    'tokenizer.chat_template': value.text(chat_template),
  };
}

function widen(bfloat16) {
  const wide = new Uint32Array(bfloat16.length);
  for (let at = 0; at < wide.length; at++) wide[at] = bfloat16[at] << 16;
  return new Float32Array(wide.buffer);
}

/** Transformers keeps each head's rotary pairs in two halves; llama.cpp wants them side by side. */
function interleave(weights, [rows, width], headSize) {
  const result = new Float32Array(weights.length);
  for (let row = 0; row < rows; row++) {
    const within = row % headSize;
    const from = row - within + (within >> 1) + (within % 2) * (headSize / 2);
    result.set(weights.subarray(from * width, (from + 1) * width), row * width);
  }
  return result;
}

/** The bits of a half-precision float that is at least `n`, and its value. */
function half(n) {
  const exponent = Math.max(-14, Math.floor(Math.log2(n)));
  const step = 2 ** (exponent - 10);
  const steps = Math.max(1, Math.ceil(n / step));
  return [((exponent + 14) << 10) + steps, steps * step];
}

/** Each block is one scale and 32 signed bytes. */
function quantise(weights) {
  const result = Buffer.alloc((weights.length / BLOCK) * (BLOCK + 2));
  for (let start = 0, to = 0; start < weights.length; start += BLOCK) {
    let largest = 0;
    for (let at = start; at < start + BLOCK; at++) largest = Math.max(largest, Math.abs(weights[at]));
    const [bits, scale] = half(largest / 127);
    to = result.writeUInt16LE(bits, to);
    for (let at = start; at < start + BLOCK; at++) result[to++] = Math.round(weights[at] / scale);
  }
  return result;
}

async function readAt(file, position, length) {
  const { buffer } = await file.read(new Uint8Array(length), 0, length, position);
  return Buffer.from(buffer.buffer);
}

export async function convertToGguf(folder, target) {
  const json = async (name) => JSON.parse(await readFile(join(folder, `${name}.json`), 'utf8'));
  const config = await json('config');
  const fields = Object.entries(metadata(config, await json('tokenizer'), await json('tokenizer_config')));

  const input = await open(join(folder, 'model.safetensors'));
  const indexSize = Number((await readAt(input, 0, 8)).readBigUInt64LE());
  const { __metadata__, ...index } = JSON.parse((await readAt(input, 8, indexSize)).toString());
  let end = 0;
  const tensors = Object.entries(index).map(([original, { shape, data_offsets }]) => {
    const name = Object.entries(NAMES).reduce((text, [from, to]) => text.replace(from, to), original);
    const type = shape.length === 1 ? F32 : Q8_0;
    const offset = end;
    end += aligned(type === F32 ? shape[0] * 4 : ((shape[0] * shape[1]) / BLOCK) * (BLOCK + 2));
    return { name, shape, type, offset, range: data_offsets };
  });

  const header = Buffer.concat([
    ...[Buffer.from('GGUF'), u32(3), u64(tensors.length), u64(fields.length)],
    ...fields.flatMap(([key, bytes]) => [string(key), ...bytes]),
    ...tensors.flatMap(({ name, shape, type, offset }) => [
      ...[string(name), u32(shape.length), ...shape.toReversed().map(u64)],
      ...[u32(type), u64(offset)],
    ]),
  ]);
  const output = await open(target, 'w');
  await output.write(header);
  for (const { name, shape, type, offset, range } of tensors) {
    const stored = await readAt(input, 8 + indexSize + range[0], range[1] - range[0]);
    let weights = widen(new Uint16Array(stored.buffer));
    if (/attn_[qk]\./.test(name)) weights = interleave(weights, shape, config.hidden_size / config.num_attention_heads);
    const bytes = type === F32 ? bytesOf(weights) : quantise(weights);
    await output.write(bytes, 0, bytes.length, aligned(header.length) + offset);
  }
  await Promise.all([input.close(), output.close()]);
}
