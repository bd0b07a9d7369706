import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { type MenuAction, MenuSheet } from '@/components/ui/menu-sheet';
import { useMyDog } from '@/hooks/use-me';
import { useDeletePost } from '@/hooks/use-posts';
import { openChat, openReport } from '@/lib/navigation';
import type { ListedPost } from '@/store/post-outbox';

type PostMenuProps = {
  /** Undefined once the post has left the list, which closes the menu. */
  post: ListedPost | undefined;
  visible: boolean;
  onClose: () => void;
};

function buildViewerActions({ id, dog }: ListedPost): MenuAction[] {
  return [
    { label: `Message ${dog.name}`, icon: 'chatbubble-outline', onPress: () => openChat(dog.id) },
    {
      label: 'Report post',
      icon: 'flag-outline',
      destructive: true,
      onPress: () => openReport({ dog, subject: 'post', postId: id }),
    },
  ];
}

export function PostMenu({ post, visible, onClose }: PostMenuProps): ReactNode {
  const myDog = useMyDog();
  const deletion = useDeletePost();
  const [isConfirming, setIsConfirming] = useState(false);
  const isByOtherDog = post !== undefined && post.dog_id !== myDog.id;

  const deleteAction: MenuAction = {
    label: 'Delete post',
    icon: 'trash-outline',
    destructive: true,
    onPress: () => setIsConfirming(post !== undefined),
  };

  return (
    <>
      <MenuSheet
        visible={visible && post !== undefined}
        title={isByOtherDog ? `${post.dog.name}’s post` : 'Your post'}
        actions={isByOtherDog ? buildViewerActions(post) : [deleteAction]}
        onClose={onClose}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming && post !== undefined}
        title="Delete this post?"
        message="The photo and its caption will be gone for good."
        confirmLabel="Delete"
        busy={deletion.isPending}
        onConfirm={() => post && deletion.mutate(post)}
        onClose={() => setIsConfirming(false)}
        onClosed={() => setIsConfirming(false)}
      />
    </>
  );
}
