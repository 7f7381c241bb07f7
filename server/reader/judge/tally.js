// A print is one place on the ticket. Reading it again can confirm or split it, but never makes it two.
import { overlap } from '../boxes.js';
import { cluster, sum } from '../maths.js';

const SAME_PRINT = 0.45;

/** The strength of a print that was read clearly, and always alike. */
export const FIRM = 0.75;

/** More support than any one print can give. */
export const TWO_PRINTS = 1.45;

const weigh = (sightings) => sum(sightings.map(({ certainty }) => certainty ** 4));

function voteOf(print, value) {
  const views = print
    .filter((sighting) => sighting.value === value)
    .sort((a, b) => b.certainty - a.certainty);
  const share = weigh(views) / weigh(print);
  return { print, views, strength: views[0].certainty ** 2 * share };
}

/**
 * Each value seen, best supported first, as `{ value, votes, support }`. A print gives one vote of
 * `strength` up to 1, shared among the values that its views read.
 */
export function tally(sightings) {
  const prints = cluster(sightings, (a, b) => overlap(a.box, b.box) > SAME_PRINT);
  return [...new Set(sightings.map(({ value }) => value))]
    .map((value) => {
      const votes = prints
        .filter((print) => print.some((sighting) => sighting.value === value))
        .map((print) => voteOf(print, value))
        .sort((a, b) => b.strength - a.strength);
      return { value, votes, support: sum(votes.map(({ strength }) => strength)) };
    })
    .sort((a, b) => b.support - a.support);
}

/** Whether `count` views of one print read it alike, each at least this surely. */
export const isConfirmed = ({ views }, count, certainty) => views[count - 1]?.certainty >= certainty;

export const isPrintedTwice = ({ votes }) => votes[1]?.strength >= 0.45;

/** A field's `proof` is its evidence as a multiple of what acceptance takes; a veto keeps it under 1. */
export const finding = (value, proof, isVetoed) => ({
  value,
  proof: Math.max(0.1, isVetoed ? Math.min(proof, 0.7) : proof),
});

export const NOT_FOUND = { value: null, proof: 0 };
