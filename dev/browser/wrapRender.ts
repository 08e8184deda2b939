import type { ReactNode } from 'react';

interface ForwardRefComponent<Props> {
  render: (props: Props, ref: unknown) => ReactNode;
}

/** Passes the props of every instance of a react-native-web component through `mapProps`. */
export function wrapRender<Props>(component: unknown, mapProps: (props: Props) => Props): void {
  const forwardRefComponent = component as ForwardRefComponent<Props>;
  const { render } = forwardRefComponent;
  forwardRefComponent.render = (props, ref) => render(mapProps(props), ref);
}
