import { Component, createRef, hydrate, render } from 'preact';
import { isFar, LineContent, type LineRowProps, rowAttributes } from '../view/line-row';
import { watchRow } from './watch-row';

/** Keeps the page's own drawing out of the row, which is drawn as a tree of its own. */
const LEFT_ALONE = { __html: '' };

/**
 * Leaves a row as the server drew it until it nears the screen, is used or changes,
 * so a long list starts as fast as a short one. Its elements stay, and with them the focus and any found text.
 */
export class LazyRow extends Component<LineRowProps> {
  private row = createRef<HTMLDivElement>();
  /** What the server's HTML shows, until that is hydrated. */
  private served: LineRowProps | null = this.props;
  private stopWatching?: () => void;

  private attach(row: Element) {
    if (this.served) hydrate(<LineContent {...this.served} asServed />, row);
    this.served = null;
  }

  private draw(row: Element) {
    this.attach(row);
    render(<LineContent {...this.props} />, row);
  }

  override componentDidMount() {
    const row = this.row.current;
    if (!row) return;
    // A row that the provider added after the page was served.
    if (!row.firstChild) return this.draw(row);
    this.stopWatching = watchRow(row, {
      onNear: () => (isFar(this.props.index) ? this.draw(row) : this.attach(row)),
      onUse: () => this.attach(row),
    });
  }

  /** Unchanged lines keep their identity, so a tap redraws one row however many there are. */
  override shouldComponentUpdate(next: LineRowProps) {
    return (Object.keys(next) as (keyof LineRowProps)[]).some((name) => next[name] !== this.props[name]);
  }

  override componentDidUpdate() {
    if (this.row.current) this.draw(this.row.current);
  }

  override componentWillUnmount() {
    this.stopWatching?.();
  }

  render() {
    return <div ref={this.row} {...rowAttributes(this.props)} dangerouslySetInnerHTML={LEFT_ALONE} />;
  }
}
