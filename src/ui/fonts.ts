import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { NotoSansMyanmar_400Regular } from '@expo-google-fonts/noto-sans-myanmar/400Regular';
import { NotoSansMyanmar_700Bold } from '@expo-google-fonts/noto-sans-myanmar/700Bold';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';

import { fontFamilies } from '@/theme';

export const FONT_ASSETS = {
  [fontFamilies.heading]: BricolageGrotesque_700Bold,
  [fontFamilies.body]: NunitoSans_400Regular,
  [fontFamilies.bodyBold]: NunitoSans_700Bold,
  [fontFamilies.number]: SpaceGrotesk_700Bold,
  [fontFamilies.myanmar]: NotoSansMyanmar_400Regular,
  [fontFamilies.myanmarBold]: NotoSansMyanmar_700Bold,
};
