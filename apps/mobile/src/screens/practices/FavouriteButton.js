import { IconButton } from '../../components/IconButton.js';

export function FavouriteButton({ practice, isFavourite, onChange, ...buttonProps }) {
  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavourite}
      label={`Favourite: ${practice.title}`}
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'logged' : 'text'}
      onPress={() => onChange(practice, !isFavourite)}
      {...buttonProps}
    />
  );
}
