import 'fastify';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in rider. Empty on public routes. */
    userId: string;
  }

  interface FastifyContextConfig {
    /** Routes need a token unless they say otherwise. */
    public?: boolean;
  }
}
