// The namespace import is required: the default export of the library's phone
// module omits crypto_sign_seed_keypair.
import * as libsodium from 'react-native-libsodium';
import type { Sodium } from '../device/sodium';

export const nativeSodium: Sodium = libsodium;
