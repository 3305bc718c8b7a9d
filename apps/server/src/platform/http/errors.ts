import { Problem, type ProblemCode } from '@phone-retail/core';
import type { FastifyError, FastifyReply } from 'fastify';
import pg from 'pg';
import { Outage } from '../database/outage';

const UNIQUE_VIOLATION = '23505';

function invalidInput({ validation, message }: FastifyError): Problem {
  const [issue] = validation ?? [];
  if (!issue) return new Problem('invalid_input', { detail: message });
  const field = issue.instancePath.slice(1).replaceAll('/', '.');
  return new Problem('invalid_input', { field, detail: issue.message });
}

export function toProblem(error: FastifyError, constraints: Record<string, ProblemCode>): Problem {
  if (error instanceof Problem) return error;
  if (error instanceof Outage) return new Problem(error.code);
  if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION) {
    return new Problem(constraints[error.constraint ?? ''] ?? 'already_exists');
  }
  if (error.statusCode === 413) return new Problem('too_large');
  if (error.statusCode === 404) return new Problem('not_found');
  if (error.statusCode && error.statusCode < 500) return invalidInput(error);
  return new Problem('internal');
}

export function sendProblem(reply: FastifyReply, problem: Problem): FastifyReply {
  const { retryAfterSeconds } = problem.details;
  if (retryAfterSeconds) void reply.header('retry-after', retryAfterSeconds);
  return reply.status(problem.status).type('application/problem+json').send(problem.toBody());
}
