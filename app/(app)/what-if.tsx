export { WhatIfScreen as default } from '@/components/margins/WhatIfScreen';
