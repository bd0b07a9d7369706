import { Component, type PropsWithChildren } from 'react';
import { View } from 'react-native';

class NativeView extends Component<PropsWithChildren> {
  render() {
    return <View>{this.props.children}</View>;
  }
}

export default class MapView extends NativeView {
  animateCamera = jest.fn();
  fitToCoordinates = jest.fn();
}

export class Marker extends NativeView {
  redraw = jest.fn();
}

export class Circle extends NativeView {}

export class Polygon extends NativeView {}
