/** Makes `className` take effect as on a phone. NativeWind leaves that off under Jest. */
import 'react-native-css-interop/dist/runtime/components';

import fs from 'node:fs';
import v8 from 'node:v8';

import { StyleSheet } from 'react-native-css-interop';

StyleSheet.registerCompiled(v8.deserialize(fs.readFileSync(process.env.PHONE_STYLES)));
