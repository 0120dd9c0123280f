import { SOUND_LESSONS } from './sounds';
import type { ContentItem, ContentUnit, UnitTopic } from './types';
import course1 from './units/course-1.json';
import course2 from './units/course-2.json';
import course3 from './units/course-3.json';
import course4 from './units/course-4.json';
import course5 from './units/course-5.json';
import themeBusiness from './units/theme-business.json';
import themeCafe from './units/theme-cafe.json';
import themeDrama from './units/theme-drama.json';
import trackBusiness1 from './units/track-business-1.json';
import trackBusiness2 from './units/track-business-2.json';
import trackDrama1 from './units/track-drama-1.json';
import trackDrama2 from './units/track-drama-2.json';
import trackExam1 from './units/track-exam-1.json';
import trackExam2 from './units/track-exam-2.json';
import trackTravel1 from './units/track-travel-1.json';
import trackTravel2 from './units/track-travel-2.json';

function createCourseDay(order: number, topic: UnitTopic, items: ContentItem[]): ContentUnit {
  return { id: `course-${order}`, kind: 'courseDay', topic, order, part: null, items };
}

function createStage(order: number, topic: UnitTopic): ContentUnit {
  const id = `stage-${order}`;
  const items = SOUND_LESSONS.filter((lesson) => lesson.unitId === id).flatMap(
    (lesson) => lesson.items,
  );
  return { id, kind: 'stage', topic, order, part: null, items };
}

function createTheme(order: number, topic: UnitTopic, items: ContentItem[]): ContentUnit {
  return { id: `theme-${topic}`, kind: 'theme', topic, order, part: null, items };
}

function createTrackPart(
  order: number,
  topic: UnitTopic,
  part: 1 | 2,
  items: ContentItem[],
): ContentUnit {
  return { id: `track-${topic}-${part}`, kind: 'track', topic, order, part, items };
}

/** Every unit, in the order of the Learn tab. */
export const UNITS: ContentUnit[] = [
  createCourseDay(1, 'basics', course1),
  createCourseDay(2, 'everyday', course2),
  createCourseDay(3, 'shopping', course3),
  createCourseDay(4, 'food', course4),
  createCourseDay(5, 'directions', course5),
  createStage(1, 'lax'),
  createStage(2, 'aspirated'),
  createStage(3, 'tense'),
  createStage(4, 'nasal'),
  createTheme(1, 'drama', themeDrama),
  createTheme(2, 'cafe', themeCafe),
  createTheme(3, 'business', themeBusiness),
  createTrackPart(1, 'drama', 1, trackDrama1),
  createTrackPart(1, 'drama', 2, trackDrama2),
  createTrackPart(2, 'travel', 1, trackTravel1),
  createTrackPart(2, 'travel', 2, trackTravel2),
  createTrackPart(3, 'business', 1, trackBusiness1),
  createTrackPart(3, 'business', 2, trackBusiness2),
  createTrackPart(4, 'exam', 1, trackExam1),
  createTrackPart(4, 'exam', 2, trackExam2),
];

export function getUnit(unitId: string): ContentUnit {
  const unit = UNITS.find(({ id }) => id === unitId);
  if (!unit) {
    throw new Error(`Expected unitId to be the id of a unit in UNITS, received "${unitId}"`);
  }
  return unit;
}
