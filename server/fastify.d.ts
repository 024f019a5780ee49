import type { TypeBoxTypeProvider } from '@fastify/type-provider-typebox';
import type * as http from 'node:http';
import 'fastify';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in rider. Empty on public routes. */
    userId: string;
    /** What limits count by, since it outlasts the deletion of an account. Empty on public routes. */
    email: string;
    /** The email address of whoever is at the desk. */
    staff: string;
  }

  interface FastifyContextConfig {
    /** Routes need a token unless they say otherwise. */
    public?: boolean;
    /** It needs a member of staff's cookie instead, and a rider's token counts for nothing. */
    desk?: boolean;
  }

  /** The app, with each request and reply typed by its route's schemas. */
  type Api = FastifyInstance<
    http.Server,
    http.IncomingMessage,
    http.ServerResponse,
    FastifyBaseLogger,
    TypeBoxTypeProvider
  >;
}
