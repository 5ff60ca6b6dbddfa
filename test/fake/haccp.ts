import { today } from './tables';

export function fakeHaccp(_tables) {
  return {
    getCalendar() {
      const from = `${today()}T00:00:00.000Z`;
      return { days: [{ date: today(), from }], offsets: [{ minutes: 0, from }] };
    },
  };
}
