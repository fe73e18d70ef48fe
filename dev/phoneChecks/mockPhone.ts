import { randomBytes } from 'node:crypto';
import type { Platform } from './release';

interface ViewNode {
  text?: string;
  children: ViewNode[];
}

interface MockPhone {
  /** What React Native's native half puts in the engine before the bundle runs. */
  globals: object;
  errors: string[];
  texts(): string[];
  runTasks(): void;
}

const SCREEN = { x: 0, y: 0, width: 390, height: 844, scale: 3, fontScale: 1 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const nothing = (): void => {};

/** Any method that is not given does nothing. */
function lenient(given: Record<string, unknown> = {}): object {
  return new Proxy(given, {
    get: (_, name: string) =>
      name in given || name === 'then' ? given[name] : nothing,
  });
}

const constants = (values: object): Record<string, unknown> => ({
  getConstants: () => values,
});

function nativeModules(platform: Platform, errors: string[]): object {
  const modules: Record<string, object> = {
    PlatformConstants: constants(
      platform === 'ios'
        ? { osVersion: '18.0' }
        : { Version: 35, Model: 'Mock' },
    ),
    DeviceInfo: constants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    AppState: constants({ initialAppState: 'active' }),
    RNCSafeAreaContext: constants({
      initialWindowMetrics: { frame: SCREEN, insets: NO_INSETS },
    }),
    ExceptionsManager: {
      reportException: (error: Error) => errors.push(error.message),
    },
    NativeMicrotasksCxx: { queueMicrotask },
    LinkingManager: { getInitialURL: async () => null },
    IntentAndroid: { getInitialURL: async () => null },
    RNCAsyncStorage: {
      multiGet: (_: string[], done: (...answer: unknown[]) => void) =>
        done(null, []),
    },
    RNCNetInfo: { getCurrentState: async () => ({ isConnected: true }) },
    RNCPushNotificationIOS: { getInitialNotification: async () => null },
    RNGetRandomValues: {
      getRandomBase64: (length: number) =>
        randomBytes(length).toString('base64'),
    },
    RNLocalize: {
      getLocales: () => [
        { languageCode: 'en', countryCode: 'IE', languageTag: 'en-IE' },
      ],
    },
  };
  return new Proxy(modules, {
    get: (_, name: string) =>
      /FeatureFlags|LocalStorage|SQLite/.test(name)
        ? null
        : lenient({ ...constants({}), ...modules[name] }),
  });
}

function textsOf({ text, children }: ViewNode): string[] {
  return text ? [text] : children.flatMap(textsOf);
}

export function createMockPhone(platform: Platform): MockPhone {
  const errors: string[] = [];
  const tasks: (() => void)[] = [];
  const screen: ViewNode = { children: [] };
  let emit: (view: unknown, event: string, payload: object) => void = nothing;

  const copy = (node: ViewNode): ViewNode => ({ ...node });
  const emptied = (node: ViewNode): ViewNode => ({ ...node, children: [] });
  const renderer = lenient({
    registerEventHandler: (handler: typeof emit) => (emit = handler),
    createNode(
      _tag: number,
      name: string,
      _root: number,
      props: { text?: string } | null,
      view: unknown,
    ) {
      if (name === 'RNCSafeAreaProvider') {
        tasks.push(() =>
          emit(view, 'topInsetsChange', { frame: SCREEN, insets: NO_INSETS }),
        );
      }
      return { text: props?.text, children: [] };
    },
    cloneNodeWithNewProps: copy,
    cloneNodeWithNewChildren: emptied,
    cloneNodeWithNewChildrenAndProps: emptied,
    appendChild: (parent: ViewNode, child: ViewNode) =>
      parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: ViewNode[], child: ViewNode) => set.push(child),
    completeRoot: (_root: number, set: ViewNode[]) => (screen.children = set),
  });

  return {
    globals: {
      RN$Bridgeless: true,
      RN$registerCallableModule: nothing,
      RN$LegacyInterop_UIManager_getConstants: () => ({
        BVLinearGradient: { NativeProps: {} },
      }),
      __nativeComponentRegistry__hasComponent: () => true,
      HermesInternal: { hasPromise: () => true },
      nativeModuleProxy: nativeModules(platform, errors),
      nativeFabricUIManager: renderer,
      // Time stands still: only what is due at once runs.
      setTimeout: (task: () => void, delay = 0) =>
        delay > 0 || tasks.push(task),
      clearTimeout: nothing,
      setInterval: nothing,
      clearInterval: nothing,
      requestAnimationFrame: nothing,
      cancelAnimationFrame: nothing,
    },
    errors,
    texts: () => textsOf(screen),
    runTasks: () => tasks.splice(0).forEach(task => task()),
  };
}
