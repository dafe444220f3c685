import { openBrowserAsync } from 'expo-web-browser';

import { AppText } from './app-text';
import { Touchable } from './touchable';

/** A small link, such as a credit, that opens in the in-app browser. */
export function ExternalLink({ label, url }: { label: string; url: string }) {
  return (
    <Touchable role="link" label={label} onPress={() => void openBrowserAsync(url)}>
      <AppText variant="captionStrong" color="brand">
        {label}
      </AppText>
    </Touchable>
  );
}
