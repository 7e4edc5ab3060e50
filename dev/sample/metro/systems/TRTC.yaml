lines:
  - id: BL
    name: 板南線 | Bannan Line
    colour: '#0a59ae'
    headways: metro
    routes:
      BL-1: BL01-BL23
      BL-2: BL05-BL23
    stations: |
      BL01 24.95935,121.41874 頂埔 Dingpu
      BL02 24.96682,121.43613 永寧 Yongning
      BL03 24.97313,121.44432 土城 Tucheng
      BL04 24.98535,121.44879 海山 Haishan
      BL05 24.99828,121.45247 亞東醫院 Far Eastern Hospital
      BL06 25.00847,121.45928 府中 Fuzhong
      BL07 25.01410,121.46267 板橋 Banqiao
      BL08 25.02374,121.46836 新埔 Xinpu
      BL09 25.03026,121.47257 江子翠 Jiangzicui
      BL10 25.03528,121.50033 龍山寺 Longshan Temple
      BL11 25.04227,121.50851 西門 Ximen
      BL12 25.04631,121.51741 台北車站 Taipei Main Station
      BL13 25.04468,121.52389 善導寺 Shandao Temple
      BL14 25.04230,121.53280 忠孝新生 Zhongxiao Xinsheng
      BL15 25.04163,121.54377 忠孝復興 Zhongxiao Fuxing
      BL16 25.04151,121.55045 忠孝敦化 Zhongxiao Dunhua
      BL17 25.04137,121.55782 國父紀念館 Sun Yat-Sen Memorial Hall
      BL18 25.04114,121.56569 市政府 Taipei City Hall
      BL19 25.04086,121.57620 永春 Yongchun
      BL20 25.04472,121.58227 後山埤 Houshanpi
      BL21 25.05046,121.59323 昆陽 Kunyang
      BL22 25.05204,121.60697 南港 Nangang
      BL23 25.05492,121.61686 南港展覽館 Taipei Nangang Exhibition Center

  - id: BR
    name: 文湖線 | Wenhu Line
    colour: '#b57a25'
    headways: metro
    routes:
      BR-1: BR01-BR24
    stations: |
      BR01 24.99820,121.57950 動物園 Taipei Zoo
      BR02 24.99824,121.57313 木柵 Muzha
      BR03 24.99857,121.56809 萬芳社區 Wanfang Community
      BR04 24.99932,121.55809 萬芳醫院 Wanfang Hospital
      BR05 25.00546,121.55705 辛亥 Xinhai
      BR06 25.01850,121.55883 麟光 Linguang
      BR07 25.02381,121.55302 六張犁 Liuzhangli
      BR08 25.02612,121.54346 科技大樓 Technology Building
      BR09 25.03331,121.54237 大安 Daan
      BR10 25.04110,121.54370 忠孝復興 Zhongxiao Fuxing
      BR11 25.05204,121.54430 南京復興 Nanjing Fuxing
      BR12 25.06085,121.54421 中山國中 Zhongshan Junior High School
      BR13 25.06311,121.55162 松山機場 Songshan Airport
      BR14 25.07943,121.54679 大直 Dazhi
      BR15 25.08483,121.55558 劍南路 Jiannan Rd.
      BR16 25.08216,121.56723 西湖 Xihu
      BR17 25.08007,121.57516 港墘 Gangqian
      BR18 25.07857,121.58497 文德 Wende
      BR19 25.08367,121.59436 內湖 Neihu
      BR20 25.08381,121.60221 大湖公園 Dahu Park
      BR21 25.07271,121.60715 葫洲 Huzhou
      BR22 25.06745,121.61154 東湖 Donghu
      BR23 25.05991,121.61586 南港軟體園區 Nangang Software Park
      BR24 25.05492,121.61686 南港展覽館 Taipei Nangang Exhibition Center

  - id: G
    name: 松山新店線 | Songshan-Xindian Line
    colour: '#107547'
    headways: metro
    routes:
      G-1: G01-G19
      G-2: G08-G19
      G-3: G03 G03A
    stations: |
      G01 24.95818,121.53770 新店 Xindian
      G02 24.96744,121.54130 新店區公所 Xindian District Office
      G03 24.97504,121.54313 七張 Qizhang
      G04 24.98272,121.54134 大坪林 Dapinglin
      G05 24.99282,121.54070 景美 Jingmei
      G06 25.00198,121.53901 萬隆 Wanlong
      G07 25.01478,121.53436 公館 Gongguan
      G08 25.02073,121.52814 台電大樓 Taipower Building
      G09 25.02637,121.52287 古亭 Guting
      G10 25.03277,121.51827 中正紀念堂 Chiang Kai-Shek Memorial Hall
      G11 25.03562,121.51080 小南門 Xiaonanmen
      G12 25.04227,121.50851 西門 Ximen
      G13 25.04955,121.51018 北門 Beimen
      G14 25.05262,121.52036 中山 Zhongshan
      G15 25.05269,121.53285 松江南京 Songjiang Nanjing
      G16 25.05204,121.54430 南京復興 Nanjing Fuxing
      G17 25.05152,121.55255 台北小巨蛋 Taipei Arena
      G18 25.05159,121.56471 南京三民 Nanjing Sanmin
      G19 25.05012,121.57771 松山 Songshan
      G03A 24.97188,121.53058 小碧潭 Xiaobitan

  - id: O
    name: 中和新蘆線 | Zhonghe-Xinlu Line
    colour: '#f5a818'
    headways: metro
    routes:
      O-1: O01-O21
      O-2: O01-O12 O50-O54
    stations: |
      O01 24.99007,121.50924 南勢角 Nanshijiao
      O02 24.99392,121.50511 景安 Jingan
      O03 25.00289,121.51122 永安市場 Yongan Market
      O04 25.01308,121.51540 頂溪 Dingxi
      O05 25.02637,121.52287 古亭 Guting
      O06 25.03389,121.52877 東門 Dongmen
      O07 25.04180,121.53286 忠孝新生 Zhongxiao Xinsheng
      O08 25.05269,121.53285 松江南京 Songjiang Nanjing
      O09 25.05924,121.53315 行天宮 Xingtian Temple
      O10 25.06266,121.52661 中山國小 Zhongshan Elementary School
      O11 25.06235,121.51959 民權西路 Minquan W. Rd.
      O12 25.06322,121.51300 大橋頭 Daqiaotou
      O13 25.06308,121.50057 台北橋 Taipei Bridge
      O14 25.05981,121.49145 菜寮 Cailiao
      O15 25.05571,121.48422 三重 Sanchong
      O16 25.04632,121.47165 先嗇宮 Xianse Temple
      O17 25.03986,121.46048 頭前庄 Touqianzhuang
      O18 25.03608,121.45218 新莊 Xinzhuang
      O19 25.03279,121.43573 輔大 Fu Jen University
      O20 25.02907,121.42242 丹鳳 Danfeng
      O21 25.02211,121.41176 迴龍 Huilong
      O50 25.07027,121.49701 三重國小 Sanchong Elementary School
      O51 25.07679,121.48646 三和國中 Sanhe Junior High School
      O52 25.08048,121.47995 徐匯中學 St. Ignatius High School
      O53 25.08543,121.47337 三民高中 Sanmin Senior High School
      O54 25.09152,121.46471 蘆洲 Luzhou

  - id: R
    name: 淡水信義線 | Tamsui-Xinyi Line
    colour: '#d90023'
    headways: metro
    routes:
      R-1: R02-R28
      R-2: R05-R22
      R-3: R22 R22A
    stations: |
      R02 25.03282,121.57008 象山 Xiangshan
      R03 25.03303,121.56275 台北101/世貿 Taipei 101/World Trade Center
      R04 25.03331,121.55265 信義安和 Xinyi Anhe
      R05 25.03331,121.54237 大安 Daan
      R06 25.03323,121.53615 大安森林公園 Daan Park
      R07 25.03389,121.52877 東門 Dongmen
      R08 25.03277,121.51827 中正紀念堂 Chiang Kai-Shek Memorial Hall
      R09 25.04140,121.51602 台大醫院 NTU Hospital
      R10 25.04631,121.51741 台北車站 Taipei Main Station
      R11 25.05262,121.52036 中山 Zhongshan
      R12 25.05757,121.52069 雙連 Shuanglian
      R13 25.06235,121.51959 民權西路 Minquan W. Rd.
      R14 25.07141,121.52007 圓山 Yuanshan
      R15 25.08420,121.52496 劍潭 Jiantan
      R16 25.09349,121.52623 士林 Shilin
      R17 25.10272,121.52255 芝山 Zhishan
      R18 25.10982,121.51878 明德 Mingde
      R19 25.11445,121.51557 石牌 Shipai
      R20 25.12085,121.50623 唭哩岸 Qilian
      R21 25.12547,121.50114 奇岩 Qiyan
      R22 25.13182,121.49865 北投 Beitou
      R23 25.13747,121.48546 復興崗 Fuxinggang
      R24 25.13104,121.47329 忠義 Zhongyi
      R25 25.12563,121.46710 關渡 Guandu
      R26 25.13690,121.45955 竹圍 Zhuwei
      R27 25.15399,121.45880 紅樹林 Hongshulin
      R28 25.16775,121.44580 淡水 Tamsui
      R22A 25.13693,121.50259 新北投 Xinbeitou
