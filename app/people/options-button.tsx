import { useState } from 'react';
import { correspondentOf, type Envelope } from '@/domain/models';
import { IconButton } from '@/src/components/ui/icon-button';
import { useMember } from '@/src/hooks/use-member';
import { FriendOptions } from './friend-options';

/** Leads from any letter to Block and Report, whether or not the two are still friends. */
export function OptionsButton({ envelope }: { envelope: Envelope }) {
  const person = correspondentOf(envelope, useMember().userId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for @${person.handle}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FriendOptions person={person} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
