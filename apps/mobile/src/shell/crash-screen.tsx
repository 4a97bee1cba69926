import { isGeneralArea } from '@storm/core/places/place';
import { shellStrings } from '@storm/strings/shell';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { pointQuery, SERVER_URL } from '@/data/api.ts';
import { useActivePlace } from '@/data/saved-places.ts';
import { Button } from '@/ui/button.tsx';
import { Message } from '@/ui/message.tsx';
import { useColors } from '@/ui/theme.ts';
import { useStrings } from '@/ui/wording.ts';
import { reportError } from './error-reports.ts';
import { useEndOfPreview } from './preview/use-preview';

/** Even a fault in the app leaves a way to the warnings. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const t = useStrings(shellStrings);
  const place = useActivePlace();
  const query =
    place &&
    (place.kind === 'city'
      ? `q=${encodeURIComponent(place.name)}&county=${place.county}`
      : `${pointQuery(place)}&rough=${isGeneralArea(place)}`);
  const home = place?.household?.home ? `&home=${place.household.home}` : '';
  useEffect(() => reportError(error), [error]);
  useEndOfPreview();
  return (
    <View style={{ flex: 1, justifyContent: 'center', backgroundColor: useColors().ground }}>
      <Message icon={TriangleAlert} title={t.crashed}>
        <Button look="solid" label={t.tryAgain} onPress={retry} />
        <Button
          role="link"
          label={t.textPage}
          onPress={() => Linking.openURL(`${SERVER_URL}/text?${query ?? ''}${home}`)}
        />
      </Message>
    </View>
  );
}
