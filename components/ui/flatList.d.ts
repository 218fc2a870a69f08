import 'react-native';

declare module 'react-native' {
  // React Native's FlatList takes this, to keep rows from being drawn again, but its types leave it out.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  interface FlatListProps<ItemT> {
    strictMode?: boolean;
  }
}
