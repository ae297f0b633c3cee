import '@/components/shell/useAppFonts';
import 'expo-router/entry';

import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { Pressable, ScrollView } from 'react-native';

import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { ENTITY_SCHEMAS } from '@/core/model/entities';
import { launch } from '@/services/account/current';
import type { Saved } from '@/services/account/saved';

/** The web evaluates a module when it is first named. These are the largest that Home will name. */
const NEEDED_SOON = [
  () => ENTITY_SCHEMAS,
  () => BUNDLED_CATALOGUE,
  () => Stack,
  () => Tabs,
  () => [Pressable, ScrollView],
];

/** Uses the wait for the database. Each step is a task of its own, so that no reply is held up for long. */
export function showScreens(started: Promise<Saved>): void {
  void launch(started);
  for (const evaluate of NEEDED_SOON) setTimeout(evaluate);
}
