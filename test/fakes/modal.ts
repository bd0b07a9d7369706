import type { Component } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** Called for each presentation. Return false to refuse one, as iOS does above another modal. */
export const canPresentModal = jest.fn(() => true);

function presentModal({ visible, onShow }: ModalProps) {
  if (visible && canPresentModal()) onShow?.({} as never);
}

/** React Native's mock of `Modal` never calls `onShow`. */
export function installModalShowEvent() {
  Object.assign(Modal.prototype, {
    componentDidMount(this: Component<ModalProps>) {
      presentModal(this.props);
    },
    componentDidUpdate(this: Component<ModalProps>, previousProps: ModalProps) {
      if (!previousProps.visible) presentModal(this.props);
    },
  });
}
