import type { ReactNode } from 'react';

import { PostForm } from '@/components/posts/post-form';
import { StackPage } from '@/components/ui/stack-page';

export default function NewPostScreen(): ReactNode {
  return (
    <StackPage title="New post">
      <PostForm />
    </StackPage>
  );
}
