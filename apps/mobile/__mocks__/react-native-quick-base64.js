exports.fromByteArray = (bytes) => Buffer.from(bytes).toString('base64');
