import type { RequestHandler } from 'express';
import { type PlacesReply, placesRequest, routeRequest } from '../contract';
import { readInput, Refusal } from '../refusal';
import { callProvider, providerFor, type RouteDeps } from './callProvider';

export function placesRoute(deps: RouteDeps): RequestHandler {
  return async (request, response) => {
    const query = readInput(placesRequest, request.query);
    const search = providerFor(deps, 'places');
    const places = await callProvider({ ...deps, response }, (signal) => search(query, signal));
    response.json({ places } satisfies PlacesReply);
  };
}

export function walkRoute(deps: RouteDeps): RequestHandler {
  return async (request, response) => {
    const ends = readInput(routeRequest, request.query);
    const findWalk = providerFor(deps, 'routes');
    const walk = await callProvider({ ...deps, response }, (signal) => findWalk(ends, signal));
    if (!walk) throw new Refusal('noRoute', 'No walking route joins the two points.');
    response.json(walk);
  };
}
