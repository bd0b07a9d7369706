import type { PackMember, Pin } from '@/api/types.gen';
import { formatExactDistance } from '@/data/distance';

export type PackListItem =
  | { type: 'heading'; key: string; title: string }
  | { type: 'member'; key: string; member: PackMember; isFirst: boolean; isLast: boolean };

const nameCollator = new Intl.Collator();

function buildSection(label: string, members: PackMember[]): PackListItem[] {
  if (members.length === 0) return [];
  return [
    { type: 'heading', key: label, title: `${label} · ${members.length}` },
    ...members.map((member, index) => ({
      type: 'member' as const,
      key: member.id,
      member,
      isFirst: index === 0,
      isLast: index === members.length - 1,
    })),
  ];
}

/** Unless `isLive`, the saved Wagging states may be out of date, so none is shown. */
export function buildPackListItems(members: PackMember[], isLive: boolean): PackListItem[] {
  if (!isLive) {
    const savedMembers = members.map((member) => ({ ...member, is_wagging: false }));
    savedMembers.sort((first, second) => nameCollator.compare(first.name, second.name));
    return buildSection('Your Pack', savedMembers);
  }
  const waggingMembers = members.filter((member) => member.is_wagging);
  const nappingMembers = members.filter((member) => !member.is_wagging);
  return [
    ...buildSection('Wagging now', waggingMembers),
    ...buildSection('Napping', nappingMembers),
  ];
}

export function formatMemberSubtitle(member: PackMember, pins: Pin[]): string | undefined {
  if (!member.is_wagging) return member.breed ?? undefined;
  const distanceM = pins.find((pin) => pin.dog.id === member.id)?.distance_m ?? null;
  return distanceM === null ? 'Wagging' : `Wagging · ${formatExactDistance(distanceM)}`;
}
