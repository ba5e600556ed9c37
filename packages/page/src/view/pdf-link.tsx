import { Icon } from './icon';
import { IN_NEW_TAB } from './prose';

/** An ordinary link, which in-app browsers follow too. A tab of its own leaves a half-filled form as it is. */
export const PdfLink = ({ path, label }: { path: string | undefined; label: string }) => (
  <a class="button quiet" href={path} {...IN_NEW_TAB} data-pdf>
    <Icon path="M4 15v5h16v-5M7 10l5 5 5-5M12 15V4" />
    {label}
  </a>
);
