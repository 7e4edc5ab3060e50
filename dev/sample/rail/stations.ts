export interface SampleStation {
  id: string;
  name: { Zh_tw: string; En: string };
  lat: number;
  lon: number;
  grade: string;
  /** From the start of its line. */
  km: number;
}

/** Each row is: id, name, English name, latitude, longitude, class, kilometre. */
function stations([table]: TemplateStringsArray): SampleStation[] {
  return table!
    .trim()
    .split('\n')
    .map((row) => {
      const [id = '', Zh_tw = '', En = '', lat, lon, grade = '', km] = row.trim().split(' ');
      return { id, name: { Zh_tw, En }, lat: Number(lat), lon: Number(lon), grade, km: Number(km) };
    });
}

/** By TDX's LineID: west, coast, south link, east and Pingxi. A junction is on each of its lines. */
export const TRA_LINES = {
  WL: stations`
    0900 基隆 Keelung 25.134 121.740 1 0
    0920 八堵 Badu 25.108 121.729 2 3.9
    0930 七堵 Qidu 25.093 121.714 1 6.2
    0960 汐止 Xizhi 25.069 121.662 2 13.3
    0980 南港 Nangang 25.053 121.607 1 19.3
    0990 松山 Songshan 25.049 121.578 1 22.1
    1000 臺北 Taipei 25.0477 121.5175 0 28.5
    1010 萬華 Wanhua 25.033 121.500 1 31.3
    1020 板橋 Banqiao 25.014 121.464 1 35.7
    1040 樹林 Shulin 24.991 121.425 1 41.1
    1070 鶯歌 Yingge 24.954 121.355 2 49.4
    1080 桃園 Taoyuan 24.989 121.314 1 57.6
    1100 中壢 Zhongli 24.954 121.226 1 67.5
    1180 竹北 Zhubei 24.839 121.009 3 100.8
    1210 新竹 Hsinchu 24.802 120.972 1 106.6
    1250 竹南 Zhunan 24.687 120.880 1 125.3
    3160 苗栗 Miaoli 24.570 120.823 1 140.6
    3230 豐原 Fengyuan 24.254 120.723 1 179
    3300 臺中 Taichung 24.137 120.687 0 193.1
    3340 新烏日 Xinwuri 24.110 120.614 2 201.4
    3360 彰化 Changhua 24.082 120.538 1 210.9
    3390 員林 Yuanlin 23.959 120.570 1 225.6
    3470 斗六 Douliu 23.712 120.541 1 260.6
    4080 嘉義 Chiayi 23.479 120.441 1 291.8
    4120 新營 Xinying 23.307 120.323 1 314.7
    4220 臺南 Tainan 22.997 120.213 1 353.2
    4310 岡山 Gangshan 22.792 120.300 1 378.4
    4340 新左營 Xinzuoying 22.687 120.307 1 391.3
    4400 高雄 Kaohsiung 22.639 120.303 0 399.9
    4440 鳳山 Fongshan 22.631 120.357 2 405.4
    5000 屏東 Pingtung 22.670 120.486 1 420.8`,
  'WL-C': stations`
    1250 竹南 Zhunan 24.687 120.880 1 0
    2170 通霄 Tongxiao 24.491 120.678 3 35.6
    2200 大甲 Dajia 24.344 120.627 2 54.1
    2230 沙鹿 Shalu 24.237 120.557 2 68.5
    3360 彰化 Changhua 24.082 120.538 1 90.3`,
  SL: stations`
    5000 屏東 Pingtung 22.670 120.486 1 0
    5050 潮州 Chaozhou 22.550 120.537 1 15
    5120 枋寮 Fangliao 22.368 120.595 2 40.3
    5230 知本 Zhiben 22.710 121.061 3 126.8
    6000 臺東 Taitung 22.794 121.123 1 138.4`,
  EL: stations`
    0920 八堵 Badu 25.108 121.729 2 0
    7360 瑞芳 Ruifang 25.109 121.806 1 8.9
    7350 猴硐 Houtong 25.087 121.828 3 13.5
    7330 三貂嶺 Sandiaoling 25.066 121.823 3 16
    7290 福隆 Fulong 25.016 121.945 3 32
    7230 頭城 Toucheng 24.859 121.822 2 56.6
    7210 礁溪 Jiaoxi 24.827 121.775 3 62.9
    7190 宜蘭 Yilan 24.755 121.758 1 71.3
    7160 羅東 Luodong 24.678 121.774 2 80.1
    7030 新城 Xincheng 24.128 121.641 2 153.3
    7000 花蓮 Hualien 23.993 121.602 0 169.7
    6110 玉里 Yuli 23.332 121.312 1 252.7
    6070 池上 Chishang 23.126 121.220 3 278.4
    6000 臺東 Taitung 22.794 121.123 1 320.6`,
  PX: stations`
    7330 三貂嶺 Sandiaoling 25.066 121.823 3 0
    7332 十分 Shifen 25.041 121.775 4 6.4
    7335 平溪 Pingxi 25.025 121.740 4 11.2
    7336 菁桐 Jingtong 25.024 121.724 4 12.9`,
};

export const THSR_LINE = stations`
  0990 南港 Nangang 25.053 121.607 0 0
  1000 台北 Taipei 25.0477 121.517 0 9
  1010 板橋 Banqiao 25.014 121.464 0 16
  1020 桃園 Taoyuan 25.013 121.215 0 46
  1030 新竹 Hsinchu 24.808 121.040 0 75
  1035 苗栗 Miaoli 24.605 120.825 0 108
  1040 台中 Taichung 24.112 120.616 0 169
  1043 彰化 Changhua 23.874 120.575 0 197
  1047 雲林 Yunlin 23.736 120.417 0 222
  1050 嘉義 Chiayi 23.459 120.323 0 255
  1060 台南 Tainan 22.925 120.286 0 317
  1070 左營 Zuoying 22.687 120.308 0 348`;
