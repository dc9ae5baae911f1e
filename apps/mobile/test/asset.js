/** An imported font or map becomes its own path, which the expo-asset mock then reads. */
exports.process = (_, path) => ({ code: `module.exports = ${JSON.stringify(path)};` });
