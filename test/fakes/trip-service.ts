/**
 * A `TripService` that answers from the given lists, or fails with `failure`. `sent` holds all that
 * would have left the phone.
 */
export function fakeTripService({ addresses = [], itineraries = [], failure } = {}) {
  const sent = [];
  async function answer(request, result) {
    sent.push(request);
    if (failure) throw failure;
    return result;
  }
  return {
    sent,
    geocode: (text) =>
      answer(
        text,
        addresses.filter(({ label }) => label.includes(text)),
      ),
    plan: (request) => answer(request, itineraries),
  };
}
