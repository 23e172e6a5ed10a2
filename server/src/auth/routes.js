import { z } from 'zod';
import { emailSchema, signInCodeSchema } from '../signInSchemas.js';
import { parseBody } from '../validation.js';
import { authenticateRequest, createSession, deleteSession } from './sessions.js';
import { deleteUser, upsertUser } from './users.js';

const codeRequestSchema = z.object({ email: emailSchema });
const signInSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const registerAuthRoutes = async (server, { database, signInCodes }) => {
  server.post('/auth/code', { onRequest: server.rateLimit() }, async (request, reply) => {
    const { email } = parseBody(codeRequestSchema, request);
    await signInCodes.issueCode(email);
    return reply.code(204).send();
  });

  server.post('/auth/verify', { onRequest: server.rateLimit() }, async (request) => {
    const { email, code } = parseBody(signInSchema, request);
    await signInCodes.consumeCode(email, code);
    const userId = await upsertUser(database, email);
    return { token: await createSession(database, userId), userId };
  });

  server.post('/auth/sign-out', async (request, reply) => {
    await deleteSession(database, request);
    return reply.code(204).send();
  });

  server.delete('/account', async (request, reply) => {
    await deleteUser(database, await authenticateRequest(database, request));
    return reply.code(204).send();
  });
};
