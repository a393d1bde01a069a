import { useState } from 'react';

const NO_POINTS = [];

/** The points of a zone or row that is being drawn, with their own undo history. */
export function useDraftPoints() {
  const [versions, setVersions] = useState([NO_POINTS]);

  function updatePoints(getNewPoints) {
    setVersions((current) => [...current, getNewPoints(current.at(-1))]);
  }

  function movePoint(movedIndex, newPoint) {
    updatePoints((points) =>
      points.map((point, index) => (index === movedIndex ? newPoint : point)),
    );
  }

  return {
    points: versions.at(-1),
    isChanged: versions.length > 1,
    updatePoints,
    movePoint,
    undoChange: () => setVersions(versions.slice(0, -1)),
    resetPoints: (initialPoints = NO_POINTS) => setVersions([initialPoints]),
  };
}
