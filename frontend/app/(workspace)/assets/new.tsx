export { NewAssetForm as default } from '@/components/assets/AssetForms';
