import { createRequire } from 'node:module';
import { OpenAPIRegistry, OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

const manifest = createRequire(import.meta.url)('../../../package.json');

const json = (schema) => ({ 'application/json': { schema } });
const refusal = z.looseObject({ code: z.string(), message: z.string() }).meta({ id: 'Refusal' });

const WHO = {
  public: 'Open to anyone.',
  user: 'For anyone signed in.',
  driver: 'For those with a driver profile.',
  admin: 'For admins, within their own co-op.',
};

/** Describes the routes from the very schemas that validate their requests. */
export function describeRoutes(routes) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  for (const { method, path, access, summary, params, query, body, upload } of routes) {
    const content = upload ? { 'multipart/form-data': { schema: upload } } : body && json(body);
    registry.registerPath({
      method,
      path: path.replace(/:(\w+)/g, '{$1}'),
      summary,
      description: WHO[access],
      security: access === 'public' ? [] : [{ bearer: [] }],
      request: { params, query, body: content && { content } },
      responses: {
        '2XX': { description: 'The resource itself, or 204 where there is none' },
        '4XX': { description: 'A refusal', content: json(refusal) },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Co Op Rideshare', version: manifest.version },
  });
}
