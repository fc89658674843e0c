import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { reactNativeWeb } from '../web/react-native-web.mts';

export default defineConfig({ plugins: [react(), reactNativeWeb()] });
