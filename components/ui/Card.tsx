import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const Divider = () => <View className="h-px bg-line" />;

interface CardProps extends ViewProps {
  /** Draws a hairline between its children. */
  divided?: boolean;
}

export function Card({ divided, className = '', children, ...props }: CardProps) {
  return (
    <View className={`overflow-hidden rounded-card border border-line bg-card ${className}`} {...props}>
      {divided
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

/** One row's slice of a card, for a long list that draws its rows one by one. */
export function CardSlice({ first, last, children }: { first: boolean; last: boolean; children: ReactNode }) {
  // The negative margin offsets the top border, because FlashList ignores a height change of one pixel.
  const edgeClasses = `${first ? '-mt-px rounded-t-card border-t' : ''} ${last ? 'rounded-b-card' : ''}`;
  return (
    <View className={`overflow-hidden border-x border-b border-line bg-card ${edgeClasses}`}>{children}</View>
  );
}
