// Checks a finished registration against the photo, block by block.
import { getAreaScale, getDistance, measureFeature, type Projection } from './geometry';
import { BUBBLE_PITCH, REGISTRATION_MARKS, type QuestionRow } from './layout';
import { getMedian, selectHighest } from './statistics';
import type { GrayImage, Point } from './types';

/** In millimetres from a mark's centre. */
const PAPER_DISTANCE = 4;
/** The share of the median mark's darkness under which a mark is not where the fit says. */
const MIN_DARKNESS_SHARE = 0.25;
/** In millimetres. A bubble or a code cell that was taken for a mark deviates further. */
const MAX_NEIGHBOR_DEVIATION = 4;

/** Returns the pairs of marks on opposite sides of `mark`, in its row and in its column. */
function listOppositeNeighbors(mark: Point): [Point, Point][] {
  const row = REGISTRATION_MARKS.filter(({ y }) => y === mark.y);
  const column = REGISTRATION_MARKS.filter(({ x }) => x === mark.x);
  return [row, column].flatMap((line): [Point, Point][] => {
    const [before, after] = [line[line.indexOf(mark) - 1], line[line.indexOf(mark) + 1]];
    return before && after ? [[before, after]] : [];
  });
}

/** Returns whether the curl correction at `mark` is near the one that its neighbours predict. */
function agreesWithNeighbors(mark: Point, project: Projection, flatProject: Projection): boolean {
  const getCorrection = ({ x, y }: Point): Point => {
    const [corrected, flat] = [project(x, y), flatProject(x, y)];
    return { x: corrected.x - flat.x, y: corrected.y - flat.y };
  };
  const tolerance = MAX_NEIGHBOR_DEVIATION * Math.sqrt(getAreaScale(flatProject, mark));
  return listOppositeNeighbors(mark).every(([before, after]) => {
    const [start, end] = [getCorrection(before), getCorrection(after)];
    const share = getDistance(before, mark) / getDistance(before, after);
    const predicted = {
      x: start.x + share * (end.x - start.x),
      y: start.y + share * (end.y - start.y),
    };
    return getDistance(predicted, getCorrection(mark)) <= tolerance;
  });
}

/** Returns the marks that are where `project` says and that agree with their neighbours. */
export function listVerifiedMarks(
  image: GrayImage,
  project: Projection,
  flatProject: Projection,
): Point[] {
  const darknesses = REGISTRATION_MARKS.map((mark) =>
    measureFeature(image, project, mark, PAPER_DISTANCE),
  );
  const minimumDarkness = MIN_DARKNESS_SHARE * getMedian(darknesses);
  return REGISTRATION_MARKS.filter(
    (mark, index) =>
      darknesses[index]! > minimumDarkness && agreesWithNeighbors(mark, project, flatProject),
  );
}

/** Returns whether the marks at all four corners of the block are in `verifiedMarks`. */
export function isBlockRegistered(rows: QuestionRow[], verifiedMarks: Point[]): boolean {
  const { x, y } = rows[0]!.bubbles[1]!;
  const center = { x, y: y + 2 * BUBBLE_PITCH };
  const corners = selectHighest(REGISTRATION_MARKS, 4, (mark) => -getDistance(mark, center));
  return corners.every((corner) => verifiedMarks.includes(corner));
}
