import type { IconName } from '../../components/ui';
import type { ColorName } from '../../constants/colors';
import type { UnitTopic } from '../../content/types';
import type { UnitStatus } from '../../domain/units';

export const TOPIC_ICONS: Record<UnitTopic, IconName> = {
  basics: 'mic',
  everyday: 'chatbubbles',
  shopping: 'bag-handle',
  food: 'restaurant',
  directions: 'map',
  lax: 'leaf',
  aspirated: 'cloud',
  tense: 'flash',
  nasal: 'water',
  drama: 'film',
  cafe: 'cafe',
  business: 'briefcase',
  travel: 'airplane',
  exam: 'school',
};

export const STATE_COLORS: Record<UnitStatus['state'], ColorName> = {
  locked: 'onSurfaceVariant',
  open: 'primary',
  done: 'success',
};
