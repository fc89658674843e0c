import { TextInput } from 'react-native';

import { z } from 'zod';

// The content security policy forbids eval, which zod would otherwise try.
z.config({ jitless: true });

// The bottom sheet's input calls this on blur; React Native Web has only its older name.
const focus = TextInput.State as unknown as Record<string, unknown>;
focus.currentlyFocusedInput ??= focus.currentlyFocusedField;
