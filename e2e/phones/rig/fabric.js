import { asHostObject, inert } from './inert.js';

export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const FRAME = { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const HOLDS_TEXT = ['RCTText', 'RCTVirtualText'];

const copyOf = (view, props, children) =>
  asHostObject({ ...view, props: { ...view.props, ...props }, children });

/** A view and all that it holds, in the order of drawing. */
export const viewsIn = (view) => [view, ...view.children.flatMap(viewsIn)];

/** React Native's UI manager: it keeps the tree of native views, and gives each the window's size. */
export function createFabric(runtime, complain) {
  const laidOut = new Set();
  let root = { type: 'Root', props: {}, children: [] };
  let handleEvent;

  const send = (view, type, event) =>
    runtime.run(() => handleEvent(view.handle, type, { ...event, target: view.tag }));

  function layOut() {
    for (const view of viewsIn(root).filter(({ tag }) => !laidOut.has(tag))) {
      laidOut.add(view.tag);
      if (view.props.onLayout) send(view, 'topLayout', { layout: FRAME });
      if (view.type === 'RNCSafeAreaProvider') {
        send(view, 'topInsetsChange', { insets: INSETS, frame: FRAME });
      }
    }
  }

  const manager = inert({
    createNode: (tag, type, rootTag, props, handle) =>
      asHostObject({ tag, type, props: props ?? {}, handle, children: [] }),
    cloneNodeWithNewProps: (view, props) => copyOf(view, props, view.children),
    cloneNodeWithNewChildren: (view) => copyOf(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view, props) => copyOf(view, props, []),
    appendChild(parent, child) {
      if (child.type === 'RCTRawText' && !HOLDS_TEXT.includes(parent.type)) {
        complain(`The bare string "${child.props.text}" is in a ${parent.type}`);
      }
      parent.children.push(child);
    },
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot(rootTag, children) {
      root = { ...root, children };
      runtime.soon(layOut);
    },
    registerEventHandler: (handler) => (handleEvent = handler),
    unstable_getCurrentEventPriority: () => 0,
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
  });

  Object.assign(runtime.context, {
    nativeFabricUIManager: manager,
    __nativeComponentRegistry__hasComponent: () => true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
  });

  return { root: () => root, send };
}
