import * as fileSystem from '@dr.pogodin/react-native-fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import MlKit from '@react-native-ml-kit/text-recognition';
import { Image, Linking, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { launchImageLibrary } from 'react-native-image-picker';
import { getLocales } from 'react-native-localize';
import { open as openDatabase } from 'react-native-nitro-sqlite';
import Share from 'react-native-share';
import { VisionCamera } from 'react-native-vision-camera';

import type { Services } from '@/services/Services';

import { toCameraPermission } from './camera/toCameraPermission';
import { Viewfinder } from './camera/Viewfinder';
import { createMlKitRecognizer } from './createMlKitRecognizer';
import { createSettingsStorage } from './createSettingsStorage';
import { createSqlConnection } from './createSqlConnection';
import { createExporter } from './files/createExporter';
import { createFileService } from './files/createFileService';
import { pickDocument } from './pickers/pickDocument';
import { pickPhoto } from './pickers/pickPhoto';
import VisionModule from './specs/NativeVisionTextRecognizerIOS';
import { createVisionRecognizer } from './vision/createVisionRecognizer';

/** The adapters take their libraries as arguments, because the libraries load only on a phone. */
export function createNativeServices(): Services {
  return {
    sqlConnection: createSqlConnection(openDatabase),
    settingsStorage: createSettingsStorage(AsyncStorage, fileSystem),
    textRecognizer:
      Platform.OS === 'ios'
        ? createVisionRecognizer(VisionModule)
        : createMlKitRecognizer(MlKit, (uri) => Image.getSize(uri)),
    camera: {
      getPermission: () => toCameraPermission(VisionCamera.cameraPermissionStatus),
      requestPermission: async () => {
        await VisionCamera.requestCameraPermission();
      },
      openSettings: () => Linking.openSettings(),
      Viewfinder,
    },
    files: createFileService(fileSystem),
    exporter: createExporter({ fileSystem, share: Share, saveDocuments }),
    pickers: {
      pickPhoto: () => pickPhoto({ fileSystem, launchImageLibrary }),
      pickDocument: (maxByteCount) =>
        pickDocument({ fileSystem, pick, keepLocalCopy }, maxByteCount),
    },
    clipboard: { copyText: async (text) => Clipboard.setString(text) },
    locale: { getLocales },
    splash: { hideSplash: () => BootSplash.hide({ fade: true }) },
  };
}
