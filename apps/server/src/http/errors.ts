import { API_PREFIX, Refusal, REFUSALS } from '@fullchair/domain';
import type { RefusalBody } from '@fullchair/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { renderHtml } from '../platform/layout';
import { getErrorCode } from '../platform/log';

const EXCLUSION_VIOLATION = '23P01';

function toRefusal(error: FastifyError): Refusal {
  const { statusCode = 500 } = error;
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const problems = error.validation.map(
      ({ instancePath, message = '' }) =>
        [instancePath.slice(1).replaceAll('/', '.'), message] as const,
    );
    return new Refusal(
      'invalid_input',
      problems[0]?.[1],
      Object.fromEntries(problems.toReversed()),
    );
  }
  if (getErrorCode(error) === EXCLUSION_VIOLATION) return new Refusal('slot_taken');
  if (statusCode === 413) return new Refusal('too_large');
  return statusCode < 500
    ? new Refusal('invalid_input', "That request couldn't be read.")
    : new Refusal('internal');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { code, message, fields } = toRefusal(error);
  if (code === 'internal') request.log.error({ err: error }, 'request failed');
  reply.status(REFUSALS[code][0]);

  const isBrowserNavigation =
    !request.url.startsWith(API_PREFIX) && request.headers.accept?.includes('text/html');
  if (!isBrowserNavigation) return reply.send({ code, message, fields } satisfies RefusalBody);
  const page = renderHtml('Fullchair', {
    heading: message,
    paragraphs: [],
    action: { label: 'Open Fullchair', url: '/' },
  });
  return reply.type('text/html').send(page);
}
