import { MenuCard } from '../../components/ui/MenuCard.js';
import { Screen } from '../../components/ui/Screen.js';
import { MORE_MENU } from './moreMenu.js';

export function MoreScreen() {
  return (
    <Screen large title="More">
      <MenuCard rows={MORE_MENU} />
    </Screen>
  );
}
