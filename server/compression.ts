import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

/** Replies alone. A compressed request could be small on the wire and huge in memory. */
export async function compressReplies(app: FastifyInstance): Promise<void> {
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
}
