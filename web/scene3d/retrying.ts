export interface Content {
  /** Settles once the parts in view have come or failed. */
  loaded?: Promise<unknown>;
  fade(opacity: number): void;
  remove(): void;
}

export type OnFault = (fault: {message?: string}) => void;

const FIRST_WAIT_MS = 2000;

/**
 * Keeps online content drawn through a server's bad spell. Cesium never asks again
 * for a tile that failed, so a fresh copy is loaded, at ever longer intervals, and
 * replaces the one in view if it lacks less. `report` gets null once nothing lacks.
 */
export const retrying = (
  load: (onGap: OnFault) => Promise<Content>,
  report: (fault: {message?: string} | null) => void,
): Content => {
  const copies = new Set<Content>();
  let best: {content?: Content; gaps: number} = {gaps: Infinity};
  let opacity = 1;
  let waitMs = FIRST_WAIT_MS;
  let isTrying = false;
  let isRemoved = false;

  const drop = (content?: Content) =>
    content && copies.delete(content) && content.remove();

  const tryLater = () => {
    if (!isTrying) {
      isTrying = true;
      setTimeout(() => isRemoved || attempt(), waitMs);
      waitMs *= 2;
    }
  };

  const attempt = async () => {
    isTrying = true;
    const copy: typeof best = {gaps: 0};
    const onGap: OnFault = fault => {
      copy.gaps++;
      report(fault);
      tryLater();
    };
    try {
      copy.content = await load(onGap);
      if (isRemoved) {
        return copy.content.remove();
      }
      copies.add(copy.content);
      copy.content.fade(opacity);
      await copy.content.loaded;
    } catch (fault) {
      copy.gaps = Infinity;
      onGap(fault as Error);
    }
    const isBetter = copy.gaps < best.gaps;
    drop((isBetter ? best : copy).content);
    best = isBetter ? copy : best;
    isTrying = false;
    if (best.gaps > 0) {
      tryLater();
    } else {
      waitMs = FIRST_WAIT_MS;
      report(null);
    }
  };

  attempt();
  return {
    fade: chosen => {
      opacity = chosen;
      copies.forEach(content => content.fade(chosen));
    },
    remove: () => {
      isRemoved = true;
      copies.forEach(content => drop(content));
    },
  };
};
