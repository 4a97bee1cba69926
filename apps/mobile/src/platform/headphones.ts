import { requireOptionalNativeModule, type NativeModule } from 'expo';

type Headphones = InstanceType<typeof NativeModule<{ unplugged(): void }>>;

/**
 * Hears that headphones or a car's Bluetooth have gone. Only Android needs it, where expo-audio 57 plays on through the
 * speaker, so modules/headphones listens there. Returns a function that stops it.
 */
export function onUnplugged(handler: () => void): () => void {
  const subscription = requireOptionalNativeModule<Headphones>('Headphones')?.addListener(
    'unplugged',
    handler,
  );
  return () => subscription?.remove();
}
