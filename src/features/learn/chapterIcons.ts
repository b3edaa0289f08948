import Blend from 'lucide-react-native/icons/blend';
import BookOpen from 'lucide-react-native/icons/book-open';
import Candy from 'lucide-react-native/icons/candy';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Egg from 'lucide-react-native/icons/egg';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Percent from 'lucide-react-native/icons/percent';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Wheat from 'lucide-react-native/icons/wheat';

import type { ChapterIconName } from '@/lib/content';
import type { IconComponent } from '@/ui/Icon';

export const CHAPTER_ICON_COMPONENTS: Record<ChapterIconName, IconComponent> = {
  wheat: Wheat,
  sprout: Sprout,
  candy: Candy,
  egg: Egg,
  blend: Blend,
  stethoscope: Stethoscope,
  'chef-hat': ChefHat,
  percent: Percent,
  hourglass: Hourglass,
  'book-open': BookOpen,
};
