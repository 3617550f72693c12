import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';

import { App } from '@/App';

import { createPreviewServices } from '../services/createPreviewServices';
import { emitForegroundOnSettingsChange } from './emitForegroundOnSettingsChange';
import { prepareStorage } from './prepareStorage';

// BottomSheetTextInput calls this method on blur, and react-native-web has only its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
// A react-native-web text input is the DOM element, which has this method under another name.
const textAreaPrototype = HTMLTextAreaElement.prototype;
Object.assign(textAreaPrototype, { setSelection: textAreaPrototype.setSelectionRange });

// A phone has its fonts before the first layout.
await Promise.all([prepareStorage(), ...[...document.fonts].map((font) => font.load())]);
emitForegroundOnSettingsChange();

const services = await createPreviewServices();
createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
