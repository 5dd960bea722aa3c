import { Domine_700Bold } from '@expo-google-fonts/domine/700Bold';
import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular';
import { PublicSans_600SemiBold } from '@expo-google-fonts/public-sans/600SemiBold';
import { PublicSans_700Bold } from '@expo-google-fonts/public-sans/700Bold';

export const FONT_ASSETS = {
  Domine_700Bold,
  PublicSans_400Regular,
  PublicSans_600SemiBold,
  PublicSans_700Bold,
};
