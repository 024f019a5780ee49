// Flights and refusals, as AeroAPI words them.
import { STATUS_CODES } from 'node:http';
import { airportOf, spellingsOf } from './codes.js';
import { idOf, isTracked } from './flights.js';
import { MINUTE } from './timetable.js';

/**
 * @import { FastifyReply } from 'fastify'
 * @import { Flight } from './timetable.js'
 */

const TAXI = 8 * MINUTE;

/** @param {number} time */
const toTime = (time) => new Date(time).toISOString().replace(/\.\d+Z$/, 'Z');

/** @type {(reply: FastifyReply, status: number, detail: string) => object} */
export function refusal(reply, status, detail) {
  const title = STATUS_CODES[status] ?? 'Error';
  reply.code(status);
  return { title, reason: title.toUpperCase().replaceAll(' ', '_'), detail, status };
}

/**
 * A late flight leaves late, and an early one makes up time in the air.
 * @param {Flight} flight
 */
export const departureOf = ({ scheduledOut, scheduledIn, estimatedIn }) =>
  scheduledOut + Math.max(0, estimatedIn - scheduledIn);

/** @type {(flight: Flight, now: number) => string} */
function statusOf(flight, now) {
  if (flight.cancelled) return 'Cancelled';
  if (flight.diverted) return 'Diverted';
  if (flight.estimatedIn <= now) return 'Arrived / Gate Arrival';
  const stage = departureOf(flight) <= now ? 'En Route' : 'Scheduled';
  return flight.estimatedIn > flight.scheduledIn ? `${stage} / Delayed` : stage;
}

/**
 * @param {Flight} flight
 * @param {number} now
 */
export function toEntry(flight, now) {
  const { scheduledOut, scheduledIn, estimatedIn, cancelled, diverted } = flight;
  const { ident, iata, icao, airline, airlineIcao, number } = spellingsOf(flight.ident);
  const departure = departureOf(flight);
  const hasLanded = !cancelled && !diverted && estimatedIn <= now;
  return {
    fa_flight_id: idOf(flight),
    ident,
    ident_icao: icao,
    ident_iata: iata,
    operator: airlineIcao ?? airline,
    operator_icao: airlineIcao,
    operator_iata: airline,
    flight_number: number,
    codeshares: flight.codeshares.map((each) => spellingsOf(each).ident),
    codeshares_iata: flight.codeshares,
    cancelled,
    diverted,
    status: statusOf(flight, now),
    origin: airportOf(flight.origin),
    destination: airportOf(flight.destination),
    terminal_destination: flight.terminal,
    gate_destination: null,
    baggage_claim: null,
    arrival_delay: Math.round((estimatedIn - scheduledIn) / 1000),
    scheduled_out: toTime(scheduledOut),
    estimated_out: toTime(departure),
    actual_out: !cancelled && departure <= now ? toTime(departure) : null,
    scheduled_on: toTime(scheduledIn - TAXI),
    estimated_on: toTime(estimatedIn - TAXI),
    actual_on: hasLanded ? toTime(estimatedIn - TAXI) : null,
    scheduled_in: toTime(scheduledIn),
    estimated_in: toTime(estimatedIn),
    actual_in: hasLanded ? toTime(estimatedIn) : null,
    ...flight.fields,
  };
}

/**
 * A diversion adds a leg to another airport, under the same id.
 * @param {Flight} flight
 * @param {number} now
 */
export function toEntries(flight, now) {
  if (!flight.diverted) return [toEntry(flight, now)];
  const destination = airportOf(flight.destination).timezone?.startsWith('America/') ? 'BOS' : 'MAN';
  const leg = { ...flight, id: idOf(flight), destination, terminal: null, diverted: false };
  return [toEntry(leg, now), toEntry(flight, now)];
}

/**
 * A line of the airlines' published schedules, which know nothing of delays or terminals.
 * @param {Flight} flight
 * @param {string} soldAs
 * @param {number} now
 */
export function toScheduled(flight, soldAs, now) {
  const sold = spellingsOf(soldAs);
  const flown = soldAs === flight.ident ? null : spellingsOf(flight.ident);
  const [origin, destination] = [airportOf(flight.origin), airportOf(flight.destination)];
  return {
    ident: sold.ident,
    ident_icao: sold.icao,
    ident_iata: sold.iata,
    actual_ident: flown?.ident ?? null,
    actual_ident_icao: flown?.icao ?? null,
    actual_ident_iata: flown?.iata ?? null,
    origin: origin.code,
    origin_icao: origin.code_icao,
    origin_iata: origin.code_iata,
    destination: destination.code,
    destination_icao: destination.code_icao,
    destination_iata: destination.code_iata,
    scheduled_out: toTime(flight.scheduledOut),
    scheduled_in: toTime(flight.scheduledIn),
    fa_flight_id: isTracked(flight, now) ? idOf(flight) : null,
  };
}
