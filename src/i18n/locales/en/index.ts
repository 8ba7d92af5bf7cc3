import { batteryPcs } from './batteryPcs';
import { cables } from './cables';
import { calculator } from './calculator';
import { common } from './common';
import { form } from './form';
import { home } from './home';
import { instrumentTransformer } from './instrumentTransformer';
import { navigation } from './navigation';
import { packs } from './packs';
import { powerFactor } from './powerFactor';
import { pvString } from './pvString';
import { report } from './report';
import { savedWork } from './savedWork';
import { settings } from './settings';
import { threePhasePower } from './threePhasePower';
import { transformer } from './transformer';
import { unitConversion } from './unitConversion';
import { validation } from './validation';
import { watch } from './watch';

export const en = {
  batteryPcs,
  cables,
  calculator,
  common,
  form,
  home,
  instrumentTransformer,
  navigation,
  packs,
  powerFactor,
  pvString,
  report,
  savedWork,
  settings,
  threePhasePower,
  transformer,
  unitConversion,
  validation,
  watch,
};
