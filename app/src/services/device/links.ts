import { Linking, Share } from 'react-native';

export interface Links {
  /** Reports the URL that launched the app and each later one. Returns an unsubscribe function. */
  subscribe: (listener: (url: string) => void) => () => void;
  /** Opens the share sheet with a message that holds a link. */
  share: (message: string) => Promise<void>;
}

export const links: Links = {
  subscribe(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  async share(message) {
    await Share.share({ message });
  },
};
