import { useState } from 'react';

const NO_POINTS = [];

/** The points of a zone or row that is being drawn, with their own undo history. */
export function useDraftPoints() {
  const [versions, setVersions] = useState([NO_POINTS]);
  const points = versions.at(-1);
  const setPoints = (newPoints) => setVersions([...versions, newPoints]);

  return {
    points,
    isChanged: versions.length > 1,
    setPoints,
    movePoint: (index, point) =>
      setPoints(points.map((other, otherIndex) => (otherIndex === index ? point : other))),
    undoChange: () => setVersions(versions.slice(0, -1)),
    resetPoints: (initialPoints = NO_POINTS) => setVersions([initialPoints]),
  };
}
