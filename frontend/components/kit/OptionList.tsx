import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import type { PagedList } from './loadable';
import { RecordList } from './RecordList';
import { SearchBox } from './SearchBox';
import { Tap } from './Tap';
import { Text } from './Text';

export interface Option {
  id: string;
  name: string;
  note?: string;
}

export interface Selection {
  chosenIds: string[];
  /** More than one can be chosen, so each has a box. */
  several?: boolean;
  onToggle: (option: Option) => void;
}

export interface OptionSource {
  list: PagedList<Option>;
  onSearch: (typed: string) => void;
  emptyMessage: string;
}

export function OptionRow({
  option,
  chosenIds,
  several,
  onToggle,
}: Selection & { option: Option }): ReactElement {
  const chosen = chosenIds.includes(option.id);
  return (
    <Tap
      role="checkbox"
      aria-checked={chosen}
      onPress={() => onToggle(option)}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <Text
        variant={chosen ? 'title' : 'body'}
        color={chosen ? 'primary' : 'onSurface'}
        className="min-w-0 flex-1"
      >
        {option.name}
      </Text>
      {option.note ? (
        <Text variant="note" color="onSurfaceVariant">
          {option.note}
        </Text>
      ) : null}
      {several ? (
        <Icon
          icon={chosen ? SquareCheck : Square}
          size={22}
          color={chosen ? 'primary' : 'outline'}
        />
      ) : (
        chosen && <Icon icon={Check} color="primary" />
      )}
    </Tap>
  );
}

/** The body of a picker: the server searches and pages, so it stays quick at any size. */
export function OptionList({
  list,
  onSearch,
  emptyMessage,
  ...selection
}: OptionSource & Selection): ReactElement {
  return (
    <>
      <SearchBox onSearch={onSearch} />
      <RecordList
        list={list}
        renderItem={(option) => <OptionRow option={option} {...selection} />}
        empty={{ icon: SearchX, message: emptyMessage }}
      />
    </>
  );
}
