import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {MAX_ZIP_BATCH, type Place} from '../../models/backend';
import {findPlaces, findZips, placeAt} from '../gazetteer';
import {MAX_QUERY_LENGTH} from '../limits';
import {parseInput} from '../refusal';

const text = z
  .string()
  .max(MAX_QUERY_LENGTH, `A search has at most ${MAX_QUERY_LENGTH} characters`);

const searchQuery = z.object({
  q: z.preprocess(
    value => (typeof value === 'string' ? [value] : value),
    z
      .array(text, 'Give the text to search for')
      .max(MAX_ZIP_BATCH, `A batch has at most ${MAX_ZIP_BATCH} zip codes`),
  ),
});

const degrees = (limit: number) => {
  const message = `Expected degrees from -${limit} to ${limit}`;
  return z
    .string(message)
    .refine(value => value.trim() && Math.abs(Number(value)) <= limit, message)
    .transform(Number);
};

const pointQuery = z.object({lat: degrees(90), lon: degrees(180)});

export const geocodeRoutes = async (app: FastifyInstance): Promise<void> => {
  app.get('/geocode', async (request): Promise<Place[]> => {
    const {q} = parseInput(searchQuery, request.query);
    return q.length > 1 ? findZips(q) : findPlaces(q[0]);
  });

  app.get('/reverse', async (request): Promise<Place[]> => {
    const {lat, lon} = parseInput(pointQuery, request.query);
    const place = placeAt([lon, lat]);
    return place ? [place] : [];
  });
};
