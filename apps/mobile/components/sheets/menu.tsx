import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { type OpenSheet, showSheet } from '@/lib/feedback/sheets';

export interface MenuItem {
  label: string;
  detail?: string;
  icon?: IconName;
  /** Set on every item of a menu that chooses one value. */
  selected?: boolean;
  destructive?: boolean;
  onPress: () => unknown;
}

/** Offers actions in a sheet, and runs the chosen one once it has closed. */
export async function showMenu(
  heading: Pick<OpenSheet, 'title' | 'titleIsTyped'>,
  items: (MenuItem | false)[],
) {
  const chosen = await showSheet<MenuItem>(heading, (close) => (
    <Column>
      {items.map((item, index) => {
        if (!item) return null;
        const tone = item.destructive ? 'error' : 'text';
        return (
          <ListRow
            key={index}
            role={item.selected === undefined ? 'button' : 'radio'}
            aria-checked={item.selected}
            title={item.label}
            detail={item.detail}
            tone={tone}
            haptic="select"
            leading={item.icon && <Icon name={item.icon} size={20} tone={tone} />}
            trailing={item.selected && <Icon name="check" size={20} />}
            onPress={() => close(item)}
          />
        );
      })}
    </Column>
  ));
  await chosen?.onPress();
}
