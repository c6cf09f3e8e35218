import canyon from '../../assets/illustrations/canyon.jpg';
import coast from '../../assets/illustrations/coast.jpg';
import desert from '../../assets/illustrations/desert.jpg';
import dunes from '../../assets/illustrations/dunes.jpg';
import forest from '../../assets/illustrations/forest.jpg';
import lake from '../../assets/illustrations/lake.jpg';
import night from '../../assets/illustrations/night.jpg';
import ridges from '../../assets/illustrations/ridges.jpg';
import skyline from '../../assets/illustrations/skyline.jpg';

/** 4:5 images for screens that have no photo of the user's to show. */
export const illustrations = { canyon, coast, desert, dunes, forest, lake, night, ridges, skyline };
