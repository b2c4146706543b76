/** Route names and their params. Each file in `features/` adds its own by declaration merging. */
export interface Routes {
  Tabs: undefined;
  More: undefined;
}

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` in every screen without an import from this directory.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
