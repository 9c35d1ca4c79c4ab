import type { Parts } from '../parts';
import { type Profile, profile, sawnFaces, times, turned } from '../solids';

/** The front half is cut away. */
const REAR = { fromRad: Math.PI / 2, spanRad: Math.PI };
const FIN_PITCH = 0.125;

function fins(from: number, to: number, tip: (share: number) => number): Profile {
  const count = Math.round((to - from) / FIN_PITCH);
  return times(count, (i) => {
    const [y, radius] = [from + ((to - from) * i) / count, tip(i / (count - 1))];
    return profile(`0.6,${y} ${radius},${y + 0.015} ${radius},${y + 0.045} 0.6,${y + 0.06}`);
  }).flat();
}

/** An air-cooled barrel from `foot` to `deck`, and its head. */
export function finnedCylinder(foot: number, deck: number, finRadius: number): Parts {
  const barrel: Profile = [
    ...profile(`0.51,${foot} 0.58,${foot}`),
    ...fins(foot + 0.35, deck, (share) => 0.66 + (finRadius - 0.72) * share),
    ...profile(`0.6,${deck} 0.51,${deck}`),
  ];
  const head: Profile = [
    ...profile(`0,${deck + 0.08} 0.51,${deck}`),
    ...fins(deck, deck + 0.42, () => finRadius),
    ...profile(`0.6,${deck + 0.4} 0,${deck + 0.4}`),
  ];
  return {
    iron: [turned(barrel, 12, REAR)],
    cast: [turned(head, 12, REAR)],
    forged: [turned(profile(`0.51,${foot} 0.51,${deck}`), 12, REAR)],
    section: [sawnFaces(barrel, REAR), sawnFaces(head, REAR)],
  };
}
